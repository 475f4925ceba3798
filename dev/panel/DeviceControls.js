import { useMutation, useQuery } from '@tanstack/react-query';
import { readSetting, writeSetting } from '../standIns/device/settings.js';

function Switch({ label, isInitiallyOn, onChange }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        defaultChecked={isInitiallyOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

function SettingSwitch({ label, name }) {
  return (
    <Switch
      label={label}
      isInitiallyOn={readSetting(name)}
      onChange={(isOn) => writeSetting(name, isOn)}
    />
  );
}

export function DeviceControls({ devApi, tray }) {
  const { data: network } = useQuery({
    queryKey: ['network'],
    queryFn: async () => (await devApi.get('/network')).data,
  });
  const resetDemo = useMutation({
    async mutationFn() {
      await devApi.post('/reset');
      sessionStorage.clear();
      localStorage.clear();
      window.location.assign('/');
    },
  });

  return (
    <section>
      <h2>Conditions</h2>
      <SettingSwitch label="Offline" name="isOffline" />
      <Switch
        key={network?.isSlow}
        label="Slow network"
        isInitiallyOn={network?.isSlow}
        onChange={(isSlow) => devApi.post('/network', { isSlow })}
      />
      <SettingSwitch label="Deny location and push" name="deniesPermissions" />
      <div className="actions">
        <button type="button" className="action" onClick={tray.emitTestNotification}>
          Send test push
        </button>
        <button
          type="button"
          className="action"
          disabled={resetDemo.isPending}
          onClick={() => resetDemo.mutate()}
        >
          {resetDemo.isPending ? 'Resetting…' : 'Reset demo'}
        </button>
      </div>
      {resetDemo.isError && <p role="alert">The reset failed. The terminal has the cause.</p>}
    </section>
  );
}
