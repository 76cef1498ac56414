import { isPresenter, presentationOf, type PresentedFile as Presented } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Spinner, Text } from '@/components/ui';
import type { Seat } from '@/features/call/state/call-state';
import type { DrawOutcome } from '@/features/files/draw-outcome';
import { useAccess, useFiles } from '@/features/files/hooks/use-files';
import { PresenterControls } from './presenter-controls';
import { StageImage } from './stage-image';
import { StagePdf } from './stage-pdf';

function Presentation({ seat, fileId, page: wanted }: Presented & { seat: Seat }) {
  const { t } = useTranslation(['files', 'app']);
  const access = useAccess(seat);
  const file = useFiles(({ files }) => files.find(({ id }) => id === fileId));
  const [outcome, setOutcome] = useState<DrawOutcome>();
  const pages = outcome?.pages ?? 0;
  const page = Math.min(wanted, pages || wanted);
  const Drawing = file && presentationOf(file) === 'pdf' ? StagePdf : StageImage;
  const unreachable = outcome?.status === 'failed' && outcome.reason === 'unreachable';

  return (
    <View testID="presented-file" className="flex-1 gap-1">
      <View className="flex-1">
        {file && !unreachable && <Drawing access={access} file={file} page={page} onOutcome={setOutcome} />}
        {outcome?.status !== 'drawn' && (
          <View className="absolute inset-0 justify-center px-2">
            {!outcome ? (
              <Spinner />
            ) : unreachable ? (
              <Banner
                status="error"
                message={t('app:error.unreachable')}
                action={{ label: t('app:common.retry'), onPress: () => setOutcome(undefined) }}
              />
            ) : (
              <Banner status="muted" message={t('present.unreadable')} />
            )}
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-2 px-2">
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {file?.name}
          </Text>
          {pages > 1 && (
            <Text variant="note" color="muted" numberOfLines={1} aria-live="polite">
              {t('present.page', { page, pages })}
            </Text>
          )}
        </View>
        {isPresenter(seat.meeting, seat.self) && <PresenterControls fileId={fileId} page={page} pages={pages} />}
      </View>
    </View>
  );
}

/** Fills its parent with `seat.meeting.presentedFile`. The presenter also gets page controls and Stop. */
export function PresentedFile({ seat }: { seat: Seat }) {
  const presented = seat.meeting.presentedFile;
  return presented && <Presentation key={presented.fileId} seat={seat} {...presented} />;
}
