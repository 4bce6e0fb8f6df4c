import type { ReactElement } from 'react';
import { SERVER_ORIGIN } from '../serverOrigin';
import {
  POLLING_OPTIONS,
  useListLoginsQuery,
  useListMailQuery,
} from './devServerApi';

export default function SignInSection(): ReactElement {
  const logins = useListLoginsQuery(undefined, POLLING_OPTIONS);
  const latestMail = useListMailQuery(undefined, POLLING_OPTIONS).data?.at(0);

  return (
    <section>
      <h2>Demo logins</h2>
      {logins.error && <p>Waiting for the server at {SERVER_ORIGIN}…</p>}
      <ul className="logins">
        {logins.data?.map(login => (
          <li key={login.email}>
            <code>{login.email}</code>
            <p>{login.description}</p>
          </li>
        ))}
      </ul>
      <h2>Latest sign-in code</h2>
      {latestMail ? (
        <div className="row">
          <output aria-label="Latest sign-in code">
            {latestMail.text.match(/\b\d{6}\b/)?.at(0)}
          </output>
          <p>{latestMail.to}</p>
        </div>
      ) : (
        <p>Request a code on the phone. Any email works.</p>
      )}
    </section>
  );
}
