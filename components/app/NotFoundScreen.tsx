import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '../common/ActionButton';
import { FullScreenMessage } from './FullScreenMessage';

const MESSAGES = {
  Page: 'This link doesn’t lead anywhere.',
  Project: 'It may have been deleted.',
  Client: 'They may have been merged or removed with their last project.',
};

interface NotFoundScreenProps {
  subject: keyof typeof MESSAGES;
}

export function NotFoundScreen({ subject }: NotFoundScreenProps): ReactElement {
  const isClient = subject === 'Client';
  return (
    <FullScreenMessage
      icon="compass-outline"
      title={`${subject} not found`}
      message={MESSAGES[subject]}
    >
      <ActionButton
        label={isClient ? 'Go to Clients' : 'Go to Dashboard'}
        onPress={() => router.dismissTo(isClient ? '/clients' : '/')}
      />
    </FullScreenMessage>
  );
}
