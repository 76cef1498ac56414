import type { PaneName } from '@/features/call/meeting-layout';
import type { Seat } from '@/features/call/state/call-state';
import { ChatPane } from './chat';
import { FilesPane } from './files';
import { NotePane } from './note';
import { Participants } from './participants';
import { SubtitlesPane } from './subtitles';

interface Props {
  pane: PaneName;
  seat: Seat;
  onPane: (pane: PaneName | undefined) => void;
  openAt?: string;
  onMissed?: () => void;
  onOptions: () => void;
  onCorrect: (lineId: string) => void;
}

export function OpenPane({ pane, seat, onPane, ...subtitles }: Props) {
  const close = () => onPane(undefined);
  switch (pane) {
    case 'subtitles':
      return <SubtitlesPane meeting={seat.meeting} {...subtitles} onClose={close} />;
    case 'chat':
      return <ChatPane seat={seat} onClose={close} />;
    case 'files':
      return <FilesPane seat={seat} onOpenNote={() => onPane('note')} onClose={close} />;
    case 'participants':
      return <Participants seat={seat} onClose={close} />;
    case 'note':
      return <NotePane seat={seat} onClose={() => onPane('files')} />;
  }
}
