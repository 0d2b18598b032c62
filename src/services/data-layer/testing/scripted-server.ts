import {
  companyRoutes,
  type Company,
} from '../../../../core/contract/company.contract';
import {
  alertKinds,
  peopleRoutes,
  type Me,
} from '../../../../core/contract/people.contract';
import {
  Refusal,
  type RefusalDetails,
} from '../../../../core/contract/refusal';
import type { RefusalCode } from '../../../../core/contract/refusals';
import type { BodyOf, ReplyOf, Route } from '../../../../core/contract/route';
import { ApiError, unreachable } from '../../api/api-error';
import type { ApiRequest } from '../../api/transport';
import { HEALTH_PATH } from '../../network/create-network';
import type { Device } from '../create-data-layer';

export const SCRIPTED_SERVER_URL = 'https://jsm.test';

export function refusal(code: RefusalCode, details?: RefusalDetails): ApiError {
  const refused = new Refusal(code, details);
  return new ApiError({ ...refused.toReply(), status: refused.status });
}

type Answer<R extends Route> = (request: {
  url: string;
  body: BodyOf<R>;
  token?: string;
}) => ReplyOf<R> | Promise<ReplyOf<R>>;

/** Answers what a test tells it to, for tests of the app's side alone. */
export interface ScriptedServer extends Pick<
  Device,
  'exchange' | 'openSocket'
> {
  /** A person's id is the token that they signed in with. */
  me: Omit<Me, 'id'>;
  company: Company;
  isReachable: boolean;
  requests: ApiRequest[];
  /** The answer may throw a `refusal`. Routes with none reply 404. */
  answer<R extends Route>(route: R, answer: Answer<R>): void;
}

export function createScriptedServer(): ScriptedServer {
  const answers = new Map<Route, Answer<Route>>();

  function answerTo({ method, url }: ApiRequest): Answer<Route> | undefined {
    const [path = ''] = url.split('?');
    const matches = [...answers.keys()].filter(
      route =>
        route.method === method &&
        new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
    );
    const best = matches.find(route => route.path === path) ?? matches[0];
    return best && answers.get(best);
  }

  const server: ScriptedServer = {
    me: {
      companyId: 'company',
      role: 'staff',
      isAdmin: false,
      name: 'Rosa Vega',
      phone: null,
      email: 'rosa@example.com',
      customerId: null,
      customerName: null,
      active: true,
      language: 'en',
      notifications: Object.fromEntries(
        alertKinds.map(kind => [kind, true]),
      ) as Me['notifications'],
    },
    company: {
      id: 'company',
      name: 'Lakeside Cleaning',
      subscriptionStatus: 'active',
      billingUrl: null,
      timezone: 'America/Chicago',
      weekStartsOn: 1,
      dayStartsAt: '00:00',
      overtimeRule: 'weekly40',
      graceMinutes: 10,
      staffClientThreads: true,
    },
    isReachable: true,
    requests: [],
    answer: (route, answer) => void answers.set(route, answer as Answer<Route>),
    async exchange({ token }, request) {
      if (!server.isReachable) {
        throw unreachable();
      }
      if (request.url === HEALTH_PATH) {
        return { status: 'ok' };
      }
      server.requests.push(request);
      const answer = answerTo(request);
      if (!answer) {
        throw refusal('not_found');
      }
      return answer({ url: request.url, body: request.body as never, token });
    },
    openSocket() {
      throw new Error('A scripted server gives out no socket tokens.');
    },
  };
  server.answer(peopleRoutes.getMe, ({ token = '' }) => ({
    ...server.me,
    id: token,
  }));
  server.answer(companyRoutes.getCompany, () => server.company);
  return server;
}
