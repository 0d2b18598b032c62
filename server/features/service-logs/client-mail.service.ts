import { DateTime } from 'luxon';
import type { InEachLanguage, Language } from '../../../core/contract/language';
import { serviceNameOf } from '../../../core/rules/service-logs';
import { inTransaction, type CompanyScope } from '../../services/work';
import { alertPeople, selectContacts } from '../people';
import { selectSiteLabels, takePublishedLogsToMail } from './logs.queries';
import type { LogRow } from './service-logs.tables';

interface NewRecord extends LogRow {
  siteName: string;
}

interface MailWords {
  one: (siteName: string) => string;
  several: (count: number) => string;
  progress: (record: NewRecord) => string;
  closing: string;
}

const words: InEachLanguage<MailWords> = {
  en: {
    one: siteName => `Your service record for ${siteName}`,
    several: count => `${count} new service records`,
    progress: ({ itemsDone, itemsDue }) => `${itemsDone} of ${itemsDue} done`,
    closing: 'You can switch this email off in Settings. See what was done:',
  },
  es: {
    one: siteName => `Tu registro de servicio de ${siteName}`,
    several: count => `${count} registros de servicio nuevos`,
    progress: ({ itemsDone, itemsDue }) => `${itemsDone} de ${itemsDue} hechas`,
    closing: 'Puedes desactivar este correo en Ajustes. Mira lo que se hizo:',
  },
};

function mailOf(
  { company }: CompanyScope,
  records: readonly [NewRecord, ...NewRecord[]],
  language: Language,
): { title: string; body: string } {
  const { one, several, progress, closing } = words[language];
  const lines = records.map(record =>
    [
      record.siteName,
      DateTime.fromMillis(record.performedAt, {
        zone: company.timezone,
        locale: language,
      }).toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY),
      serviceNameOf(record, language),
      ...(record.itemsDue > 0 ? [progress(record)] : []),
    ].join(' · '),
  );
  return {
    title:
      records.length > 1 ? several(records.length) : one(records[0].siteName),
    body: [...lines, '', closing].join('\n'),
  };
}

/** Oldest first, and without those of a site that is no longer their customer's. */
async function takeNewRecords(scope: CompanyScope): Promise<NewRecord[]> {
  const logs = await takePublishedLogsToMail(scope);
  const siteIds = [...new Set(logs.map(({ siteId }) => siteId))];
  const sites = siteIds.length ? await selectSiteLabels(scope, siteIds) : [];
  return logs
    .sort((a, b) => a.performedAt - b.performedAt)
    .flatMap(log => {
      const site = sites.find(({ id }) => id === log.siteId);
      return site?.customerId === log.customerId && !site.archived
        ? { ...log, siteName: site.name }
        : [];
    });
}

/** Each contact gets one mail for all that is due at their sites. */
export function mailNewRecords(company: CompanyScope): Promise<void> {
  return inTransaction(company, async scope => {
    const records = await takeNewRecords(scope);
    for (const customerId of new Set(records.map(each => each.customerId))) {
      const [first, ...rest] = records.filter(
        each => each.customerId === customerId,
      );
      if (first) {
        await alertPeople(scope, await selectContacts(scope, [customerId]), {
          id: `records/${first.id}`,
          kind: 'recordEmails',
          path: rest.length > 0 ? 'today' : `service-logs/${first.id}`,
          by: ['email'],
          wording: {
            en: mailOf(scope, [first, ...rest], 'en'),
            es: mailOf(scope, [first, ...rest], 'es'),
          },
        });
      }
    }
  });
}
