export class S3Error extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string) {
    super(`S3 request failed with status=${status} and code=${code}`);
    this.status = status;
    this.code = code;
  }
}
