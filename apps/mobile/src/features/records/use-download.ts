import { TICKET_MINUTES, type DownloadRequest } from '@mvm/protocol/transcript';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { device } from '@/features/files/device/device';
import { isBuiltInBrowser } from '@/features/joining/other-apps';
import type { MemberAccess } from '@/features/meetings/member-access';
import { useErrorText } from '@/hooks';
import { request } from '@/services/api';
import { USER_AGENT } from '@/utils/browser';
import { asMember, isGone, recordQuery } from './records';

/** An address that was handed to a messenger's browser, which may have dropped it without a word. */
export interface Handed {
  url: string;
  /** By this device's clock, which may differ from the server's. */
  untilMs: number;
}

interface Options<Request> {
  /** Saves it some other way if the server can't, and says whether it did. */
  instead?: (request: Request) => Promise<boolean>;
  /** Not called while the person may still need `handed`. */
  onSaved?: () => void;
}

/** Saves a meeting's files and exports to the device, one at a time, and says so if that fails. */
export function useDownload<Request extends DownloadRequest>(access: MemberAccess, options: Options<Request> = {}) {
  const { t } = useTranslation('records');
  const errorText = useErrorText();
  const queries = useQueryClient();
  const [fraction, setFraction] = useState<number>();

  async function download(body: Request): Promise<Handed | undefined> {
    const untilMs = Date.now() + TICKET_MINUTES * 60_000;
    const ticket = await request('createDownload', { ...asMember(access), body }).catch(async (error: unknown) => {
      if (isGone(error) || !(await options.instead?.(body))) throw error;
    });
    if (!ticket) return undefined;
    const url = access.server + ticket.path;
    await device.save(url, ticket, setFraction).finally(() => setFraction(undefined));
    if (ticket.transcribing) showToast(t('save.early'));
    return isBuiltInBrowser(USER_AGENT) ? { url, untilMs } : undefined;
  }

  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: download,
    onSuccess(handed) {
      if (!handed) options.onSaved?.();
    },
    onError(error) {
      showToast(isGone(error) ? t('gone.title') : errorText(error));
      if (isGone(error)) void queries.invalidateQueries(recordQuery(access));
    },
  });

  return {
    save: (body: Request) => {
      if (!isPending) mutate(body);
    },
    busyWith: isPending ? variables.kind : undefined,
    /** How far a phone's download has come. A browser shows that itself. */
    fraction,
    handed: data,
  };
}
