import type { ReactElement } from 'react';
import { MessageCard } from './MessageCard';

interface NoMatchesCardProps {
  message: string;
}

export function NoMatchesCard({ message }: NoMatchesCardProps): ReactElement {
  return <MessageCard icon="search-outline" title="No matches." message={message} />;
}
