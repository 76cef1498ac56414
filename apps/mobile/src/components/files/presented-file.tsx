import { isPresenter, presentationOf, type PresentedFile as Presented } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Spinner } from '@/components/ui';
import type { Seat } from '@/features/call/state/call-state';
import type { DrawOutcome } from '@/features/files/draw-outcome';
import { useAccess, useFiles } from '@/features/files/hooks/use-files';
import { usePageTurning } from '@/features/files/hooks/use-page-turning';
import { useTheme, useWindowShape } from '@/hooks';
import { PresentationFrame } from './presentation-frame';
import { PresenterControls } from './presenter-controls';
import { StageImage } from './stage-image';
import { StagePdf } from './stage-pdf';

function Presentation({ seat, ...presented }: Presented & { seat: Seat }) {
  const { t } = useTranslation(['files', 'app']);
  const { colors } = useTheme();
  const access = useAccess(seat);
  const file = useFiles(({ files }) => files.find(({ id }) => id === presented.fileId));
  const [outcome, setOutcome] = useState<DrawOutcome>();
  const pages = outcome?.pages ?? 0;
  const turning = usePageTurning(presented);
  const page = Math.min(turning.page, pages || turning.page);
  const presents = isPresenter(seat.meeting, seat.self);
  const fewWords = useWindowShape() !== 'roomy' && presents;
  const Drawing = file && presentationOf(file) === 'pdf' ? StagePdf : StageImage;
  const unreachable = outcome?.status === 'failed' && outcome.reason === 'unreachable';

  return (
    <PresentationFrame
      testID="presented-file"
      title={file?.name}
      detail={pages > 1 ? t(fewWords ? 'present.pageShort' : 'present.page', { page, pages }) : undefined}
      controls={presents && <PresenterControls {...turning} page={page} pages={pages} />}
    >
      {file && !unreachable && <Drawing access={access} file={file} page={page} onOutcome={setOutcome} />}
      {outcome?.status !== 'drawn' && (
        <View className="absolute inset-0 justify-center px-2" style={{ backgroundColor: colors.surface }}>
          {!outcome ? (
            <Spinner />
          ) : outcome.reason === 'unreachable' ? (
            <Banner
              status="error"
              message={t('app:error.unreachable')}
              action={{ label: t('app:common.retry'), onPress: () => setOutcome(undefined) }}
            />
          ) : (
            <Banner status="muted" message={t(`present.${outcome.reason}`)} />
          )}
        </View>
      )}
    </PresentationFrame>
  );
}

/** Fills its parent with `seat.meeting.presentedFile`. The presenter also gets page controls and Stop. */
export function PresentedFile({ seat }: { seat: Seat }) {
  const presented = seat.meeting.presentedFile;
  return presented && <Presentation key={presented.fileId} seat={seat} {...presented} />;
}
