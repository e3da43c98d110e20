export { SiteCodeView } from './components/SiteCodeView';
export { SiteRow } from './components/SiteRow';
export { SiteSheet } from './components/SiteSheet';
export { useSiteActions, useSiteNames, useSites } from './hooks/useSites';
export { createPayload, getTimeslot, parsePayload } from './lib/payload';
