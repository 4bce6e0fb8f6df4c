import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import {
  POLLING_OPTIONS,
  useGetClockQuery,
  useSetClockMutation,
} from './devServerApi';

export default function ClockSection(): ReactElement {
  const clock = useGetClockQuery(undefined, POLLING_OPTIONS).data;
  const [setClock, { isLoading, isError }] = useSetClockMutation();

  function handleSubmit(form: FormData): void {
    void setClock({ now: new Date(String(form.get('now'))).toISOString() });
  }

  return (
    <section>
      <h2>Server date</h2>
      {clock && <p>{format(clock.now, 'PPPP, p')}</p>}
      <form action={handleSubmit}>
        <input type="datetime-local" name="now" aria-label="Date" required />
        <div className="row">
          <button disabled={isLoading}>Set date</button>
          <button
            type="button"
            disabled={isLoading}
            onClick={() => setClock({ now: new Date().toISOString() })}
          >
            Back to today
          </button>
        </div>
      </form>
      {isError && <p role="alert">The server did not accept the date.</p>}
    </section>
  );
}
