import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { PhoneStore } from '../phone/phoneStore';
import ClockSection from './ClockSection';
import InputSection from './InputSection';
import OutputSection from './OutputSection';
import SettingsSection from './SettingsSection';
import SignInSection from './SignInSection';

export default function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phoneStore, setPhoneStore] = useState<PhoneStore>();

  return (
    <main>
      <div className="phone">
        {/* The iframe gives the app a phone-sized window. */}
        <iframe
          ref={frameRef}
          title="Phone"
          src={`./phone.html${window.location.search}`}
          onLoad={() =>
            setPhoneStore(frameRef.current?.contentWindow?.phoneStore)
          }
        />
      </div>
      <aside>
        <header>
          <h1>Homefelt preview</h1>
          <p>Each browser tab is a separate phone.</p>
        </header>
        <SignInSection />
        {phoneStore && (
          <>
            <SettingsSection
              phoneStore={phoneStore}
              onRestart={() =>
                frameRef.current?.contentWindow?.location.reload()
              }
            />
            <ClockSection />
            <InputSection phoneStore={phoneStore} />
            <OutputSection phoneStore={phoneStore} />
          </>
        )}
      </aside>
    </main>
  );
}
