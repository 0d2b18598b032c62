import {
  messagesRoutes as routes,
  type Message,
} from '../../../core/contract/messages.contract';
import type { BodyOf } from '../../../core/contract/route';
import { MINUTE_MS } from '../../../core/rules/durations';
import type { Person } from '../../client/signed-in-user';
import type { DemoScript, DemoStage } from '../demo-stage';

type Words = string | Partial<BodyOf<typeof routes.sendMessage>>;
type Line = [minutesAgo: number, speaker: Person, words: Words];

interface Conversation {
  with: Partial<BodyOf<typeof routes.startThread>>;
  /** The first speaker starts the thread. Everyone reads it before they write. */
  lines: Line[];
}

function conversationsOf(stage: DemoStage): Conversation[] {
  const { admin, supervisor, clients, sites } = stage;
  const { maria, luis, zoe, darnell } = stage.cleaners;
  const notice = {
    asksAcknowledgement: true,
    spanishText:
      'El muelle de carga está cerrado esta semana. Entren por la puerta de Clark Street y firmen en recepción.',
  };
  return [
    {
      with: { toCompany: true },
      lines: [
        [
          2900,
          clients.meridian,
          'We have a board meeting on the 12th floor this week. Could the conference room get extra attention?',
        ],
        [
          2870,
          admin,
          "Of course. I'll ask the crew to do the glass and the table the night before.",
        ],
        [1500, clients.meridian, 'It looked great. Please thank the team.'],
        [1480, admin, { phrase: 'thanks' }],
        [
          95,
          clients.meridian,
          "There's a coffee stain on the lobby carpet by the elevators. Can someone look at it tonight?",
        ],
      ],
    },
    {
      with: { siteId: sites.tower.id },
      lines: [
        [
          1400,
          maria,
          'The vacuum on 9 has lost a wheel. I left it in the closet.',
        ],
        [1390, supervisor, "Thanks. I'll bring the spare tomorrow."],
        [
          240,
          admin,
          {
            notice,
            text: 'The loading dock is closed this week. Use the Clark Street door and sign in at the front desk.',
          },
        ],
        [70, luis, { phrase: 'on_my_way' }],
      ],
    },
    {
      with: { memberIds: [maria.id] },
      lines: [
        [
          1700,
          admin,
          'María, could you show the new cleaner the restroom routine next week?',
        ],
        [1660, maria, { phrase: 'yes' }],
        [
          30,
          admin,
          'Priya at Meridian says the conference room looked great. Thank you!',
        ],
      ],
    },
    {
      with: { memberIds: [supervisor.id] },
      lines: [
        [1300, zoe, { phrase: 'locked_out', urgent: true }],
        [
          1298,
          supervisor,
          'Calling the building guard now. Wait by the side door.',
        ],
        [1290, zoe, { phrase: 'thanks' }],
      ],
    },
    {
      with: {
        name: 'Weekend floor work',
        memberIds: [admin.id, luis.id, darnell.id],
      },
      lines: [
        [
          3000,
          supervisor,
          'We strip and wax the clinic hallway on Saturday. Meet at 8.',
        ],
        [2950, darnell, "I'll bring the floor machine and the fans."],
      ],
    },
    {
      with: { memberIds: [clients.northside.id] },
      lines: [
        [
          3100,
          supervisor,
          'Tom, may we have the clinic hallway on Saturday morning? It needs four hours to dry.',
        ],
        [
          3050,
          clients.northside,
          'Saturday works. We close at noon on Friday.',
        ],
        [3040, supervisor, { phrase: 'thanks' }],
      ],
    },
  ];
}

export const messagesDemo: DemoScript = async stage => {
  for (const { with: audience, lines } of conversationsOf(stage)) {
    let last: Message | undefined;
    for (const [minutesAgo, speaker, words] of lines) {
      stage.at(stage.now - minutesAgo * MINUTE_MS, async () => {
        const id =
          last?.threadId ??
          (await speaker.call(routes.startThread, { body: audience })).id;
        const params = { id };
        await speaker.call(routes.markRead, {
          params,
          body: { seq: last?.seq ?? 0 },
        });
        if (last?.notice) {
          await speaker.call(routes.acknowledgeNotice, {
            params: { id: last.id },
            body: {},
          });
        }
        const body = typeof words === 'string' ? { text: words } : words;
        last = await speaker.call(routes.sendMessage, { params, body });
      });
    }
  }
};
