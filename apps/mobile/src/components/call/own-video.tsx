import { useDevices } from '@/features/call/hooks/use-call';
import { Video } from './video';

/** One's own camera comes straight from the device, so it shows even while the network is away. */
export function OwnVideo() {
  const track = useDevices(({ camera, tracks }) => (camera.status === 'on' ? tracks.camera : undefined));
  const mirrored = useDevices(({ facing }) => facing === 'user');
  return track && <Video track={track} mirrored={mirrored} />;
}
