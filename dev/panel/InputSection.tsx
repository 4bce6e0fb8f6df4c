import { useState } from 'react';
import type { ReactElement } from 'react';
import type { PhoneStore } from '../phone/phoneStore';

interface InputSectionProps {
  phoneStore: PhoneStore;
}

export default function InputSection({
  phoneStore,
}: InputSectionProps): ReactElement {
  const [link, setLink] = useState('');

  return (
    <section>
      <h2>Links and QR codes</h2>
      <p>Scanning needs the app's camera to be open.</p>
      <input
        aria-label="Link"
        placeholder="homefelt://join/K7QM4X"
        value={link}
        onChange={event => setLink(event.target.value)}
      />
      <div className="row">
        <button
          type="button"
          disabled={link === ''}
          onClick={() => phoneStore.sendInput('link', link)}
        >
          Open link
        </button>
        <button
          type="button"
          disabled={link === ''}
          onClick={() => phoneStore.sendInput('scan', link)}
        >
          Scan as QR
        </button>
      </div>
    </section>
  );
}
