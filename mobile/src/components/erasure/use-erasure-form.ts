import { type CallableOutput, type Erasure, erasureAddressSchema } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAction } from '@/hooks/use-action';
import { useWorkspace } from '@/hooks/use-workspace';

import { ERASURES_QUERY_KEY } from './use-erasures';

interface Preview extends CallableOutput<'previewErasure'> {
  address: string;
  /** The same for each retry of the confirmation. */
  requestId: string;
}

export function useErasureForm() {
  const { backend, createRecordId } = useWorkspace().context;
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(erasureAddressSchema),
    defaultValues: { address: '' },
  });
  const typedText = useWatch({ control: form.control, name: 'address' });
  const [lastPreview, setLastPreview] = useState<Preview | null>(null);

  const search = useAction(
    form.handleSubmit(async ({ address }) => {
      Keyboard.dismiss();
      const matches = await backend.call('previewErasure', { address });
      setLastPreview({ ...matches, address, requestId: createRecordId() });
    }),
  );

  async function startErasure({ address, requestId }: Preview): Promise<void> {
    const { erasure } = await backend.call('eraseClient', { address, requestId });
    await queryClient.cancelQueries({ queryKey: ERASURES_QUERY_KEY });
    queryClient.setQueryData<Erasure[]>(ERASURES_QUERY_KEY, (erasures = []) => [
      erasure,
      ...erasures.filter((listed) => listed.requestId !== requestId),
    ]);
    form.reset();
  }

  const typedAddress = erasureAddressSchema.safeParse({ address: typedText }).data?.address;
  return {
    control: form.control,
    search,
    lastPreview,
    isPreviewCurrent: lastPreview !== null && lastPreview.address === typedAddress,
    isBlank: typedText === '',
    startErasure,
  };
}
