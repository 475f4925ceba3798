import { useAuth } from './AuthContext.js';
import { QueryProvider } from './QueryProvider.js';
import { SocketProvider } from './SocketContext.js';
import { UploadsProvider } from './UploadsContext.js';

/** Remounts for each user, so that no cache, socket, upload or screen outlives its session. */
export function SessionProviders({ children }) {
  const { user } = useAuth();
  if (!user) return <QueryProvider key="guest">{children}</QueryProvider>;
  return (
    <QueryProvider key={user.id}>
      <SocketProvider>
        <UploadsProvider>{children}</UploadsProvider>
      </SocketProvider>
    </QueryProvider>
  );
}
