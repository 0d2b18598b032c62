import { bidsRoutes as routes } from '../../../../core/contract/bids.contract';
import { pagedRead, read, write } from '../builders';

export const bidsApi = {
  prospects: pagedRead('bids', routes.listProspects),
  prospect: read('bids', routes.getProspect),
  createProspect: write(routes.createProspect, ['bids']),
  editProspect: write(routes.editProspect, ['bids']),
  walkthroughs: pagedRead('bids', routes.listWalkthroughs),
  walkthrough: read('bids', routes.getWalkthrough),
  createWalkthrough: write(routes.createWalkthrough, ['bids']),
  editWalkthrough: write(routes.editWalkthrough, ['bids']),
  deleteWalkthrough: write(routes.deleteWalkthrough, ['bids']),
  bids: pagedRead('bids', routes.listBids),
  bid: read('bids', routes.getBid),
  createBid: write(routes.createBid, ['bids']),
  editBid: write(routes.editBid, ['bids']),
  deleteBid: write(routes.deleteBid, ['bids']),
};
