export { canChooseServer, readServerAddress } from './choose-server';
export type { ServerAddress } from './server-address';
export type { SessionState } from './session-state';
export { session, useCompany, useMe, useSession } from './use-session';
