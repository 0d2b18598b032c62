export { sitesFeature } from './sites.feature';
export { SiteField, SiteFilter, siteOption } from './components/SitePickers';
export { useSite, useSites } from './hooks/useSites';
