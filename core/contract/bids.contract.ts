import { array, number } from 'yup';
import {
  choice,
  decimal,
  filledText,
  flag,
  newId,
  paging,
  photoUrl,
  queryFlag,
  reference,
  shape,
  text,
} from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';

export const bidStatuses = ['draft', 'sent', 'won', 'lost'] as const;
export type BidStatus = (typeof bidStatuses)[number];

export const RATE_PLACES = 4;
const FREQUENCY_PLACES = 2;
export const MOST_WALKTHROUGH_PHOTOS = 50;

export interface Prospect {
  id: string;
  companyId: string;
  name: string;
  address: string;
  archived: boolean;
  /** Of the bid that is furthest along; null with no bid. */
  bidStatus: BidStatus | null;
  monthlyPrice: string | null;
}

export interface WalkedArea {
  name: string;
  type: string;
  sqft: number;
  freqPerWeek: number;
}

export interface Walkthrough {
  id: string;
  prospectId: string;
  areas: WalkedArea[];
  photoUrls: string[];
  notes: string;
  createdAt: string;
}

export interface Bid {
  id: string;
  prospectId: string;
  walkthroughId: string;
  /** What was priced. A draft follows its walkthrough; any other bid keeps these. */
  areas: WalkedArea[];
  ratePerSqft: string;
  monthlyPrice: string;
  status: BidStatus;
  createdAt: string;
}

const prospectDetails = { name: filledText(), address: filledText(500) };

const walkthroughDetails = {
  areas: array(
    shape({
      name: filledText().required(),
      type: text(),
      sqft: number().integer().min(1).max(10_000_000).required(),
      freqPerWeek: number()
        .moreThan(0)
        .max(50)
        .test({
          name: 'not_a_decimal',
          params: { places: FREQUENCY_PLACES },
          test: (visits = 0) => +visits.toFixed(FREQUENCY_PLACES) === visits,
          skipAbsent: true,
        })
        .required(),
    }).required(),
  )
    .min(1)
    .max(limits.listItems),
  photoUrls: array(photoUrl().required()).max(MOST_WALKTHROUGH_PHOTOS),
  notes: text(limits.noteLength),
};

const ratePerSqft = decimal(RATE_PLACES).test({
  name: 'not_above',
  params: { more: 0 },
  skipAbsent: true,
  test: rate => !(Number(rate) <= 0),
});

export const bidsRoutes = {
  listProspects: route({
    method: 'GET',
    path: '/prospects',
    summary: 'Prospects by name, each with its leading bid.',
    access: 'manager',
    query: shape({
      ...paging,
      search: text(),
      bidStatus: choice(bidStatuses),
      archived: queryFlag(),
    }),
    reply: replies<Page<Prospect>>(),
  }),
  getProspect: route({
    method: 'GET',
    path: '/prospects/:id',
    summary: 'One prospect.',
    access: 'manager',
    reply: replies<Prospect>(),
  }),
  createProspect: route({
    method: 'POST',
    path: '/prospects',
    summary: 'Add a prospect.',
    access: 'manager',
    body: shape({
      id: newId(),
      name: prospectDetails.name.required(),
      address: prospectDetails.address.required(),
    }),
    reply: replies<Prospect>(),
    status: 201,
  }),
  editProspect: route({
    method: 'PATCH',
    path: '/prospects/:id',
    summary: 'Change or archive a prospect.',
    access: 'manager',
    body: shape({ ...prospectDetails, archived: flag() }),
    reply: replies<Prospect>(),
  }),
  listWalkthroughs: route({
    method: 'GET',
    path: '/walkthroughs',
    summary: 'Walkthroughs, newest first.',
    access: 'manager',
    query: shape({ ...paging, prospectId: reference() }),
    reply: replies<Page<Walkthrough>>(),
  }),
  getWalkthrough: route({
    method: 'GET',
    path: '/walkthroughs/:id',
    summary: 'One walkthrough.',
    access: 'manager',
    reply: replies<Walkthrough>(),
  }),
  createWalkthrough: route({
    method: 'POST',
    path: '/walkthroughs',
    summary: 'Record a walkthrough of at least one area.',
    access: 'manager',
    body: shape({
      ...walkthroughDetails,
      id: newId(),
      prospectId: reference().required(),
      areas: walkthroughDetails.areas.required(),
    }),
    reply: replies<Walkthrough>(),
    status: 201,
  }),
  editWalkthrough: route({
    method: 'PATCH',
    path: '/walkthroughs/:id',
    summary: 'Change a walkthrough. Its draft bids are priced again.',
    access: 'manager',
    body: shape(walkthroughDetails),
    reply: replies<Walkthrough>(),
  }),
  deleteWalkthrough: route({
    method: 'DELETE',
    path: '/walkthroughs/:id',
    summary:
      'Delete a walkthrough and its drafts, unless a bid on it was sent.',
    access: 'manager',
    reply: replies<Walkthrough>(),
  }),
  listBids: route({
    method: 'GET',
    path: '/bids',
    summary: 'Bids, newest first.',
    access: 'manager',
    query: shape({
      ...paging,
      prospectId: reference(),
      walkthroughId: reference(),
    }),
    reply: replies<Page<Bid>>(),
  }),
  getBid: route({
    method: 'GET',
    path: '/bids/:id',
    summary: 'One bid.',
    access: 'manager',
    reply: replies<Bid>(),
  }),
  createBid: route({
    method: 'POST',
    path: '/bids',
    summary: 'Price a walkthrough, as a draft.',
    access: 'manager',
    body: shape({
      id: newId(),
      walkthroughId: reference().required(),
      ratePerSqft: ratePerSqft.required(),
    }),
    reply: replies<Bid>(),
    status: 201,
  }),
  editBid: route({
    method: 'PATCH',
    path: '/bids/:id',
    summary:
      'Change a draft’s rate, or a bid’s status. Once it is no draft, its price is frozen.',
    access: 'manager',
    body: shape({ ratePerSqft, status: choice(bidStatuses) }),
    reply: replies<Bid>(),
  }),
  deleteBid: route({
    method: 'DELETE',
    path: '/bids/:id',
    summary: 'Delete a draft.',
    access: 'manager',
    reply: replies<Bid>(),
  }),
};
