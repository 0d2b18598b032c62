import { mayCall, type Role } from '../../../core/contract/route';
import type {
  Audience,
  FeatureDescription,
  ScreenDescription,
} from './feature';

export interface Viewer {
  role: Role;
  isAdmin: boolean;
}

let installed: readonly FeatureDescription[] = [];

/** Called once at start-up, so that features reach each other without imports. */
export function installFeatures(features: readonly FeatureDescription[]): void {
  installed = features;
}

export function installedFeatures(): readonly FeatureDescription[] {
  return installed;
}

export function installedScreens(): ScreenDescription[] {
  return installed.flatMap(feature => feature.screens);
}

export function screenNamed(name: string): ScreenDescription | undefined {
  return installedScreens().find(screen => screen.name === name);
}

export function isInAudience(audience: Audience, viewer: Viewer): boolean {
  return audience === 'staff' || audience === 'client'
    ? viewer.role === audience
    : mayCall(audience, viewer);
}
