import { bidsRoutes as routes } from '../../../core/contract/bids.contract';
import { serve, serveCreate } from '../../services/endpoint';
import * as bids from './bids.service';
import * as prospects from './prospects.service';
import * as walkthroughs from './walkthroughs.service';

export const bidsEndpoints = [
  serve(routes.listProspects, (caller, { query }) =>
    prospects.listProspects(caller, query),
  ),
  serve(routes.getProspect, (caller, { params }) =>
    prospects.getProspect(caller, params.id),
  ),
  serveCreate(
    routes.createProspect,
    (caller, { id, body }) => prospects.createProspect(caller, id, body),
    prospects.getProspect,
  ),
  serve(routes.editProspect, (caller, { params, body }) =>
    prospects.editProspect(caller, params.id, body),
  ),
  serve(routes.listWalkthroughs, (caller, { query }) =>
    walkthroughs.listWalkthroughs(caller, query),
  ),
  serve(routes.getWalkthrough, (caller, { params }) =>
    walkthroughs.getWalkthrough(caller, params.id),
  ),
  serveCreate(
    routes.createWalkthrough,
    (caller, { id, body }) => walkthroughs.createWalkthrough(caller, id, body),
    walkthroughs.getWalkthrough,
  ),
  serve(routes.editWalkthrough, (caller, { params, body }) =>
    walkthroughs.editWalkthrough(caller, params.id, body),
  ),
  serve(routes.deleteWalkthrough, (caller, { params }) =>
    walkthroughs.deleteWalkthrough(caller, params.id),
  ),
  serve(routes.listBids, (caller, { query }) => bids.listBids(caller, query)),
  serve(routes.getBid, (caller, { params }) => bids.getBid(caller, params.id)),
  serveCreate(
    routes.createBid,
    (caller, { id, body }) => bids.createBid(caller, id, body),
    bids.getBid,
  ),
  serve(routes.editBid, (caller, { params, body }) =>
    bids.editBid(caller, params.id, body),
  ),
  serve(routes.deleteBid, (caller, { params }) =>
    bids.deleteBid(caller, params.id),
  ),
];
