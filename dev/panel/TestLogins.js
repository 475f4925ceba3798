import { useMutation } from '@tanstack/react-query';
import { TEST_LOGINS } from '../demo/people.js';

export function TestLogins({ devApi, tokenStore }) {
  const signIn = useMutation({
    async mutationFn(key) {
      const { data: session } = await devApi.post(`/logins/${key}`);
      await tokenStore.writeSession(session);
      window.location.assign('/');
    },
  });

  return (
    <section>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({ key, displayName, role, purpose }) => (
        <button key={key} type="button" className="login" onClick={() => signIn.mutate(key)}>
          <strong>{displayName}</strong> · {role}
          <small>{purpose}</small>
        </button>
      ))}
      {signIn.isError && (
        <p role="alert">That account was changed or deleted. Reset the demo to get it back.</p>
      )}
    </section>
  );
}
