import { useState } from 'react';
import { filledText } from '../../../../core/contract/fields';
import {
  DEFAULT_RADIUS_M,
  sitesRoutes,
  type Site,
} from '../../../../core/contract/sites.contract';
import { readPosition } from '../../../../core/rules/typed-position';
import { useSiteTexts } from '../../../i18n/texts/sites.texts';
import { newRecordId } from '../../../services/api';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { sitesApi } from '../../../services/api/endpoints/sites.api';
import { goBack, replaceScreen } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import { toast } from '../../../shared/components/ui';

export interface SiteValues {
  name: string;
  address: string;
  customerId: Picked | null;
  customerName: string;
  position: string;
  radiusM: string;
  sop: string;
}

export const blankSite: SiteValues = {
  name: '',
  address: '',
  customerId: null,
  customerName: '',
  position: '',
  radiusM: String(DEFAULT_RADIUS_M),
  sop: '',
};

export function positionText({ lat, lng }: Pick<Site, 'lat' | 'lng'>): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function valuesOfSite(site: Site): SiteValues {
  return {
    ...blankSite,
    name: site.name,
    address: site.address,
    customerId: { id: site.customerId, label: site.customerName },
    position: positionText(site),
    radiusM: String(site.radiusM),
    sop: site.sop ?? '',
  };
}

const schema = sitesRoutes.createSite.body.shape({
  customerName: filledText(),
});

export interface SiteFormStart {
  values: SiteValues;
  siteId?: string;
  hasCustomers: boolean;
}

interface SiteForm {
  form: RouteForm<SiteValues>;
  isNewCustomer: boolean;
  setNewCustomer: (isNew: boolean) => void;
}

/** Adds a site, or with `siteId` changes it. A new customer is made on the way. */
export function useSiteForm({
  values,
  siteId,
  hasCustomers,
}: SiteFormStart): SiteForm {
  const [isNewCustomer, setNewCustomer] = useState(!hasCustomers);
  const t = useSiteTexts();
  const [ids] = useState(() => ({
    site: newRecordId(),
    customer: newRecordId(),
  }));
  const form: RouteForm<SiteValues> = useRouteForm({
    schema,
    values,
    fieldOf: {
      lat: 'position',
      lng: 'position',
      ...(isNewCustomer && { customerId: 'customerName' }),
    },
    toBody: typed => ({
      ...typed,
      ...(typed.position.trim()
        ? readPosition(typed.position, 'position')
        : null),
      // With its name blank, a new customer is refused as a missing one.
      ...(isNewCustomer
        ? { customerId: typed.customerName.trim() && ids.customer }
        : { customerName: undefined }),
    }),
    onSubmit: async ({ customerName: name, ...body }) => {
      if (name) {
        await peopleApi.createCustomer({ body: { id: ids.customer, name } });
        // If the site is now refused, the next try must not make the customer again.
        form.setValue('customerId', { id: ids.customer, label: name });
        setNewCustomer(false);
        ids.customer = newRecordId();
      }
      await (siteId
        ? sitesApi.edit({ params: { id: siteId }, body })
        : sitesApi.create({ body: { ...body, id: ids.site } }));
    },
    onSaved: () => {
      toast(t(siteId ? 'changed' : 'added'));
      // A new site needs its areas and checklist next.
      return siteId ? goBack() : replaceScreen('Site', { siteId: ids.site });
    },
  });
  return { form, isNewCustomer, setNewCustomer };
}
