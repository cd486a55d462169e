import type { FilePickers, PickedFile } from '../../src/platform/files';

export type PickerSource = 'camera' | 'photos' | 'files';

type PickerResult = PickedFile[] | Error;

/** Each picker returns its next queued result. With none queued, it reports that the user cancelled. */
export class FakePickers implements FilePickers {
  readonly openedSources: PickerSource[] = [];
  private readonly resultQueues: Record<PickerSource, PickerResult[]> = { camera: [], photos: [], files: [] };

  queueResult(source: PickerSource, result: PickerResult): void {
    this.resultQueues[source].push(result);
  }

  capturePhoto(): Promise<PickedFile[]> {
    return this.takeResult('camera', 1);
  }

  pickPhotos(selectionLimit: number): Promise<PickedFile[]> {
    return this.takeResult('photos', selectionLimit);
  }

  pickFiles({ allowMultiple }: { allowMultiple: boolean }): Promise<PickedFile[]> {
    return this.takeResult('files', allowMultiple ? Infinity : 1);
  }

  private async takeResult(source: PickerSource, selectionLimit: number): Promise<PickedFile[]> {
    this.openedSources.push(source);
    const result = this.resultQueues[source].shift() ?? [];
    if (!Array.isArray(result)) {
      throw result;
    }
    return result.slice(0, selectionLimit);
  }
}
