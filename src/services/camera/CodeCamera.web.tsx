import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { CameraProblem, CodeCameraProps } from './camera.types';
import type { QrDecoder } from './qr-decoder';

const PAUSE_BETWEEN_FRAMES_MS = 60;

const problems: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

let decoder: Promise<QrDecoder> | undefined;

function loadDecoder(): Promise<QrDecoder> {
  if (!decoder) {
    decoder = import('./qr-decoder').then(module => module.createQrDecoder());
    decoder.catch(() => (decoder = undefined));
  }
  return decoder;
}

/** Loads the decoder ahead of the first scan. */
export function warmUpScanner(): void {
  loadDecoder();
}

export function CodeCamera({
  torch,
  onReady,
  onProblem,
  onCodes,
}: CodeCameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const video = videoRef.current!;
    let stream: MediaStream | undefined;
    let isClosed = false;
    const release = (): void => stream?.getTracks().forEach(one => one.stop());

    async function scan(): Promise<void> {
      const loading = loadDecoder();
      stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: 1280, height: 720 },
      });
      if (isClosed) {
        return;
      }
      const track = stream.getVideoTracks()[0]!;
      track.onended = () => onProblem('failed');
      video.srcObject = stream;
      const [decode] = await Promise.all([loading, video.play()]);
      const abilities: MediaTrackCapabilities & { torch?: boolean } =
        track.getCapabilities?.() ?? {};
      setTorchTrack(abilities.torch ? track : undefined);
      onReady({ hasTorch: !!abilities.torch });

      while (!isClosed) {
        const hasFrame = video.readyState >= video.HAVE_CURRENT_DATA;
        const texts = hasFrame && !document.hidden ? await decode(video) : [];
        if (!isClosed && texts.length > 0) {
          onCodes(texts);
        }
        await new Promise(wake => setTimeout(wake, PAUSE_BETWEEN_FRAMES_MS));
      }
    }

    scan()
      .catch((error: Error) => {
        if (!isClosed) {
          onProblem(problems[error.name] ?? 'failed');
        }
      })
      .finally(release);
    return () => {
      isClosed = true;
      release();
    };
  }, [onReady, onProblem, onCodes]);

  useEffect(() => {
    torchTrack
      ?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
      // Scanning goes on without the light.
      .catch(() => {});
  }, [torchTrack, torch]);

  return <video ref={videoRef} muted playsInline aria-hidden style={filling} />;
}

const filling = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
