import {
  CRM_LOGIN_URLS,
  type CrmAccount,
  type CrmAppSettings,
  crmAppSettingsSchema,
} from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { showErrorToast } from '@/store/show-error-toast';

import { SetupSteps } from './setup-steps';
import { useCrmConnection } from './use-crm-connection';

const ENVIRONMENTS = [
  { value: 'production', label: 'Production' },
  { value: 'sandbox', label: 'Sandbox' },
  { value: 'my-domain', label: 'My Domain' },
] as const;

const VERBATIM_INPUT = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

interface ConnectionFormProps {
  /** The connection to replace, or null. */
  account: CrmAccount | null;
  callbackUrl: string;
}

function getDefaultValues(account: CrmAccount | null): CrmAppSettings {
  const values = { clientId: account?.clientId ?? '', clientSecret: '', myDomain: '' };
  const loginUrl = account?.loginUrl ?? CRM_LOGIN_URLS.production;
  if (loginUrl === CRM_LOGIN_URLS.production) return { ...values, environment: 'production' };
  if (loginUrl === CRM_LOGIN_URLS.sandbox) return { ...values, environment: 'sandbox' };
  return { ...values, environment: 'my-domain', myDomain: loginUrl };
}

export function ConnectionForm({ account, callbackUrl }: ConnectionFormProps) {
  const { backend } = useWorkspace().context;
  const { urlOpener } = useServices();
  const isOnline = useIsConnected();
  const [hasOpenedBrowser, setHasOpenedBrowser] = useState(false);
  useCrmConnection({ isPolling: hasOpenedBrowser && isOnline });

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(crmAppSettingsSchema),
    defaultValues: getDefaultValues(account),
  });
  const environment = useController({ control, name: 'environment' }).field;

  async function openAuthorisation(settings: CrmAppSettings): Promise<void> {
    const { authorisationUrl } = await backend.call('beginCrmConnection', settings);
    await urlOpener.openUrl(authorisationUrl);
    setHasOpenedBrowser(true);
  }
  const connect = useAction(() => handleSubmit(openAuthorisation)().catch(showErrorToast));

  return (
    <StackScreen
      title="Salesforce"
      subtitle={account ? 'Sign in again to reconnect' : 'Find contacts and log meetings'}
      onBack={navigateBack}
      primaryAction={{
        label: 'Connect',
        icon: 'external-link',
        isLoading: connect.isPending,
        disabledReason: isOnline ? undefined : 'You need to be online to connect.',
        onPress: () => connect.run(),
      }}
    >
      <ScreenScrollView>
        {!account && <SetupSteps callbackUrl={callbackUrl} />}
        <SectionHeader title="Your External Client App" />
        {hasOpenedBrowser && (
          <Notice
            tone="accent"
            icon="clock"
            message="Sign in to Salesforce in your browser and choose Allow. If that didn’t work, check these details and connect again."
          />
        )}
        <SegmentedControl
          label="Where you sign in"
          options={ENVIRONMENTS}
          value={environment.value}
          onChange={environment.onChange}
        />
        {environment.value === 'my-domain' && (
          <FormTextField
            {...VERBATIM_INPUT}
            control={control}
            name="myDomain"
            label="Salesforce address"
            hint="Paste the address of any page of your Salesforce."
            placeholder="example.my.salesforce.com"
            inputMode="url"
          />
        )}
        <FormTextField {...VERBATIM_INPUT} control={control} name="clientId" label="Consumer key" />
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="clientSecret"
          label="Consumer secret"
          hint="Stored encrypted, and never shown again."
          secureTextEntry
          returnKeyType="go"
          onSubmitEditing={() => isOnline && connect.run()}
        />
        {account && <SetupSteps callbackUrl={callbackUrl} />}
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={formState.isDirty}
        message="The details that you entered won’t be kept."
      />
    </StackScreen>
  );
}
