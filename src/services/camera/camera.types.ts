export type CameraProblem = 'denied' | 'missing' | 'failed';

/** The callbacks must keep their identity, or the camera restarts. */
export interface CodeCameraProps {
  torch: boolean;
  onReady: (camera: { hasTorch: boolean }) => void;
  onProblem: (problem: CameraProblem) => void;
  /** Called on every frame that holds a QR code. */
  onCodes: (texts: string[]) => void;
}
