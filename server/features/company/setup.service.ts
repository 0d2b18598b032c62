import type { IssuedToken } from '../../../core/contract/auth.contract';
import type { companyRoutes } from '../../../core/contract/company.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import { linkTo } from '../../services/platform';
import { digestOf, newSecret } from '../../services/secrets';
import type { Work } from '../../services/work';
import { openSession } from '../auth';
import {
  anyCompanyExists,
  insertSetupLink,
  takeSetupLinks,
} from './company.queries';
import { createCompany } from './company.service';

/** A link to the first-run page, unless there is a company already. */
export async function issueSetupLink(work: Work): Promise<string | undefined> {
  if (await anyCompanyExists(work)) {
    return undefined;
  }
  const secret = newSecret();
  await insertSetupLink(work, digestOf(secret));
  return linkTo(work.platform, `setup#token=${secret}`);
}

export async function setUpCompany(
  work: Work,
  { setupToken, ...company }: BodyOf<typeof companyRoutes.setUpCompany>,
): Promise<IssuedToken> {
  // A refusal rolls back, which puts the links back.
  const links = await takeSetupLinks(work);
  if (!links.includes(digestOf(setupToken)) || (await anyCompanyExists(work))) {
    throw new Refusal('setup_closed');
  }
  const { adminId } = await createCompany(work, company);
  return openSession(work, adminId);
}
