import type { ReactElement } from 'react';
import { NotFoundScreen } from './NotFoundScreen';

export function UnknownRouteScreen(): ReactElement {
  return <NotFoundScreen subject="Page" />;
}
