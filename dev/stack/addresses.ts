export const DEV_PROJECT_ID = 'demo-lintel';

const BASE_PORTS = {
    auth: 9099,
    firestore: 8080,
    firestoreWebsocket: 9150,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    eventarc: 9299,
    tasks: 9499,
    files: 9199,
    app: 8081,
};

export type Ports = typeof BASE_PORTS;
export type StackAddress = { host: string; ports: Ports };

/** Stacks with different even offsets, from 0 to 48, run side by side. */
export const getPorts = (portOffset: number): Ports =>
    Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset])) as Ports;

/** Finds the stack from the `host:port` that served the app. */
export const getAddressOfApp = (appHostAndPort: string): StackAddress => {
    const [host = '', port] = appHostAndPort.split(':');
    return { host, ports: getPorts(Number(port) - BASE_PORTS.app) };
};
