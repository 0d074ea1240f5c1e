import { useState, type ReactElement } from 'react';
import type { MyDataSimulator } from '../../platform/simulator/MyDataSimulator';
import { Card } from './Card';
import { FAULT_PRESETS, type FaultPreset } from './faultPresets';
import { SegmentedField } from './SegmentedControl';

export function PlatformCard({ simulator }: { simulator: MyDataSimulator }): ReactElement {
  const [selectedPreset, setSelectedPreset] = useState<FaultPreset>();
  const activePreset = simulator.hasFaults() ? selectedPreset : undefined;
  const { settings } = simulator;

  function togglePreset(preset: FaultPreset): void {
    simulator.clearFaults();
    if (preset !== activePreset) {
      simulator.addFault(preset.fault, preset.scope);
    }
    setSelectedPreset(preset);
  }

  return (
    <Card
      icon="cloud-outline"
      title="myDATA"
      accessory={
        <span className="badge" data-tone={activePreset ? 'red' : 'green'}>
          {activePreset?.label ?? 'No fault'}
        </span>
      }
    >
      <SegmentedField
        label="Latency"
        options={[
          [0, 'None'],
          [400, '0.4 s'],
          [2000, '2 s'],
        ]}
        value={settings.latencyMs}
        onChange={latencyMs => (settings.latencyMs = latencyMs)}
      />
      <SegmentedField
        label="Provider links"
        options={[
          [true, 'Accepted'],
          [false, 'Unknown'],
        ]}
        value={settings.acceptsProviderLinks}
        onChange={accepts => (settings.acceptsProviderLinks = accepts)}
      />
      {Object.entries(FAULT_PRESETS).map(([heading, presets]) => (
        <div key={heading} className="chips" role="group" aria-label={heading}>
          <h3>{heading}</h3>
          {presets.map(preset => (
            <button
              key={preset.label}
              aria-pressed={preset === activePreset}
              onClick={() => togglePreset(preset)}
            >
              {preset.label}
            </button>
          ))}
        </div>
      ))}
    </Card>
  );
}
