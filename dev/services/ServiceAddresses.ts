/** The `demo-` prefix makes the Firebase CLI refuse every call to a real Firebase service. */
export const PROJECT_ID = 'demo-footing';

export const LOOPBACK_HOST = '127.0.0.1';

const FUNCTIONS_REGION = 'us-central1';

export interface ServicePorts {
  auth: number;
  firestore: number;
  functions: number;
  /** The Emulator Hub, whose REST API can suspend the triggers. */
  hub: number;
  objectStore: number;
  mailInbox: number;
  smtp: number;
}

export interface ServiceAddresses {
  projectId: string;
  host: string;
  ports: ServicePorts;
}

export const DEVELOPMENT_ADDRESSES: ServiceAddresses = {
  projectId: PROJECT_ID,
  host: LOOPBACK_HOST,
  ports: {
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    hub: 4400,
    objectStore: 9000,
    mailInbox: 1080,
    smtp: 1025,
  },
};

export function getServiceUrl(
  { host, ports }: ServiceAddresses,
  serviceName: Exclude<keyof ServicePorts, 'smtp'>,
): string {
  return `http://${host}:${ports[serviceName]}`;
}

export function getFunctionUrl(addresses: ServiceAddresses, functionName: string): string {
  return `${getServiceUrl(addresses, 'functions')}/${addresses.projectId}/${FUNCTIONS_REGION}/${functionName}`;
}
