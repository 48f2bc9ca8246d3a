import { useRouter } from 'expo-router';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { Button, OnboardingFrame } from '../ui';
import { PermissionChecklist } from './PermissionChecklist';

/** The last pairing step. */
export function SetupScreen() {
  const { settings } = useRuntime();
  const router = useRouter();
  const finish = useAction(async () => {
    await settings.update((current) => ({ ...current, isSetupComplete: true }));
    router.dismissTo('/');
  });

  return (
    <OnboardingFrame
      step={3}
      title="Permissions"
      explanation="You’re paired. Grant what you want to use from your computer; the rest can wait."
      footer={<Button label="Continue" isLoading={finish.isPending} onPress={finish.run} />}
    >
      <PermissionChecklist />
    </OnboardingFrame>
  );
}
