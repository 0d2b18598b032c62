import type { SignInCode } from '../../../core/contract/auth.contract';
import type { InEachLanguage } from '../../../core/contract/language';
import type { Mail } from '../../services/mail/mail-transport';
import type { UserRow } from '../people';

export function signInMail(user: UserRow, { code, link }: SignInCode): Mail {
  const wording: InEachLanguage<Omit<Mail, 'to'>> = {
    en: {
      subject: `${code} is your sign-in code`,
      body: `Your sign-in code is ${code}.\n\nOr open this link:\n${link}\n\nEither works once, for 10 minutes. If you did not ask to sign in, you can ignore this email.`,
    },
    es: {
      subject: `${code} es tu código para entrar`,
      body: `Tu código para entrar es ${code}.\n\nO abre este enlace:\n${link}\n\nCualquiera de los dos sirve una vez, durante 10 minutos. Si no pediste entrar, puedes ignorar este correo.`,
    },
  };
  return { to: user.email, ...wording[user.language] };
}
