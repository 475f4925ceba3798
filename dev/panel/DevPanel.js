import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { create as createAxios } from 'axios';
import { useState } from 'react';
import { DeviceControls } from './DeviceControls.js';
import { Inbox } from './Inbox.js';
import { TestLogins } from './TestLogins.js';

// The panel keeps working while the app is switched offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export function DevPanel({ services }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [devApi] = useState(() => createAxios({ baseURL: `${services.serverUrl}/dev` }));
  return (
    <QueryClientProvider client={queryClient}>
      <button
        type="button"
        className="toggle"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {isExpanded ? 'Back to the app' : 'Demo tools: logins, inbox, network'}
      </button>
      <div className="sections">
        <TestLogins devApi={devApi} tokenStore={services.tokenStore} />
        <Inbox devApi={devApi} tray={services.push.tray} />
        <DeviceControls devApi={devApi} tray={services.push.tray} />
      </div>
    </QueryClientProvider>
  );
}
