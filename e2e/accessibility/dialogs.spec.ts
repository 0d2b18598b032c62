import { addressesFor } from './addresses';
import { test } from './demo-test';
import { inspectDialog } from './inspect-dialog';

/** For each screen, how the buttons that open its dialogs begin. `>` leads on from a menu. */
const tours = [
  {
    role: 'manager',
    topic: 'time',
    openers: {
      time: ['Dates', 'Employee', 'Status', 'Approve all without flags'],
      'time/entries/:entryId': ['Decline', 'Accept with a note', 'Void'],
      timesheets: ['Export'],
      'pay-periods': ['Approve all'],
      'shifts/:shiftId': ['Delete'],
      'settings/company': ['Time zone'],
    },
  },
  {
    role: 'manager',
    topic: 'sites and people',
    openers: {
      'sites/:siteId': [
        'Add area',
        'Print all labels',
        'Copy from another site',
        'Archive site',
      ],
      'areas/:areaId': ['Replace code', 'Remove area'],
      'checklist-templates/:templateId': [
        'Vacuum the mats',
        'Add items',
        'Remove checklist',
      ],
      'people/:userId': ['Show sign-in code', 'Deactivate'],
      'messages/new-group': ['Members'],
    },
  },
  {
    role: 'manager',
    topic: 'records',
    openers: {
      inventory: ['Reject'],
      'inventory/items': ['Add item'],
      'inventory/orders/:orderId': ['Cancel order'],
      'inventory/counts/:countId': ['Undo count'],
      'prospects/:prospectId': ['Delete draft', 'Delete walkthrough'],
      'service-types': ['Add service type'],
      'service-logs/:logId': ['Add a note', 'Open photo'],
    },
  },
  {
    role: 'staff',
    topic: 'everyday',
    openers: {
      'shifts/:shiftId/checklist': ['Site instructions'],
      'inventory/requests/new': ['Item'],
      hours: ['Report a problem'],
      'messages/:threadId': ['Message options'],
    },
  },
  {
    role: 'client',
    topic: 'everyday',
    openers: {
      today: ['Site', 'Dates'],
      'messages/:threadId': [
        'Message options',
        'Message options > Who has read it',
      ],
    },
  },
];

for (const { role, topic, openers } of tours) {
  for (const width of role === 'staff' ? [390] : [390, 1280]) {
    test(`${role} at ${width}: ${topic} dialogs`, async ({ demo, openAs }) => {
      test.slow();
      const addressOf = await addressesFor(demo, role);
      const page = await openAs(role, { width });
      const dialog = page.getByRole('dialog');

      for (const [path, ways] of Object.entries(openers)) {
        await page.goto(addressOf({ path }));
        for (const way of ways) {
          let within = page.getByRole('main');
          for (const start of way.split(' > ')) {
            const name = new RegExp(`^${start}`);
            await within.getByRole('button', { name }).first().click();
            within = dialog;
          }
          await inspectDialog(page, `${role} ${path} ${way}`);
        }
      }
    });
  }
}
