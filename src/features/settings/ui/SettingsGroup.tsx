import {ListGroup} from '@/shared/ui/ListRow';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import type {PropsWithChildren} from 'react';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{title: string}>): React.JSX.Element {
  return (
    <>
      <SectionHeading title={title} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}
