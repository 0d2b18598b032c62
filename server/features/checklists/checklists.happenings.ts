import type {
  TaskWording,
  UnfinishedItem,
} from '../../../core/contract/service-logs.contract';
import type { Progress } from '../../../core/rules/checklists/progress';

export interface AreaOutcome extends Progress {
  /** Null, with its name, for the items that have no area. */
  areaId: string | null;
  name: string | null;
  /** When its first and last items were done. */
  startedAt: number | null;
  finishedAt: number | null;
  /** Those that were done. */
  tasks: TaskWording[];
  /** Of the work, never of a damaged label or a skip. */
  photoUrls: string[];
}

export interface VisitOutcome {
  visitId: string;
  siteId: string;
  templateName: string | null;
  startedAt: number;
  endedAt: number;
  /** In the order of their arrival. */
  userIds: string[];
  /** Nothing was skipped or left open. */
  complete: boolean;
  progress: Progress;
  areas: AreaOutcome[];
  /** `reason` is null for an item that was left open rather than skipped. */
  unfinished: UnfinishedItem[];
}

declare module '../../services/happenings' {
  interface Happenings {
    /** Again for the same visit when a late tick changes it, or when it ends anew after a break. */
    visitEnded: VisitOutcome;
    /** Again if another tick comes to stand for it. */
    oneOffDone: {
      itemId: string;
      visitId: string;
      userId: string;
      doneAt: number;
      photoUrl: string | null;
    };
    oneOffUndone: { itemId: string };
    /** Its visit ended without it. `reason` is the cleaner's, if they skipped it. */
    oneOffCarriedOver: {
      itemId: string;
      visitId: string;
      reason: string | null;
      nextShiftAt: number | null;
    };
  }
}
