import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Header } from '@/shared/ui/Header';

import { HelpButton } from './HelpButton';
import { tabRoutes } from './routeTable';
import { useAppNavigation } from './useAppNavigation';

interface PageHeaderProps {
  title: string;
  /** Buttons before the help button. */
  actions?: ReactNode;
  /** A button after it, such as a menu. */
  last?: ReactNode;
}

/** A tab's large title, or another screen's with its back button; both with help. */
export function PageHeader({ title, actions, last }: PageHeaderProps) {
  const { close } = useAppNavigation();
  const isTab = useRoute().name in tabRoutes;
  return (
    <Header
      title={title}
      onBack={isTab ? undefined : close}
      actions={
        <>
          {actions}
          <HelpButton />
          {last}
        </>
      }
    />
  );
}
