import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { UiProviders } from '@/shared/ui/UiProviders';

interface ProvidersProps {
  children: ReactNode;
}

export function Providers({ children }: ProvidersProps) {
  // Offline is normal here, so a request fails at once and says so, rather than waiting.
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { retry: false, networkMode: 'always' } },
      })
  );
  return (
    <QueryClientProvider client={queries}>
      <UiProviders>{children}</UiProviders>
    </QueryClientProvider>
  );
}
