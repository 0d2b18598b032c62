import type { InEachLanguage } from '../../../core/contract/language';
import { queueMail } from '../../services/mail/mail-queue';
import { linkTo } from '../../services/platform';
import type { Caller } from '../../services/work';
import type { UserRow } from './people.tables';

export async function queueInvitation(
  caller: Caller,
  user: UserRow,
): Promise<void> {
  const company = caller.company.name;
  const link = linkTo(
    caller.platform,
    `#email=${encodeURIComponent(user.email)}`,
  );
  const wording: InEachLanguage<{ subject: string; body: string }> = {
    en: {
      subject: `${company} has invited you`,
      body: `Hello ${user.name},\n\n${caller.name} has added you to ${company}. Open this link and sign in with this email address. You need no password.\n\n${link}`,
    },
    es: {
      subject: `${company} te ha invitado`,
      body: `Hola, ${user.name}:\n\n${caller.name} te agregó a ${company}. Abre este enlace e inicia sesión con este correo. No necesitas contraseña.\n\n${link}`,
    },
  };
  await queueMail(caller, { to: user.email, ...wording[user.language] });
}
