import { useEffect, useReducer, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { applyScenario } from '../applyScenario';
import type { DevEnvironment } from '../devEnvironment';
import { FAKE_BILLING_MODES } from '../fakeBilling';
import { SCENARIOS, type ScenarioName } from '../scenarios';
import { renderBrowserSections } from './browserSections';
import { PanelButton, PanelSection } from './PanelControls';

const POLL_INTERVAL_MS = 200;

export interface DevPanelProps {
  environment: DevEnvironment;
  onRelaunch(): void;
  onClose?: () => void;
}

export function DevPanel({ environment, onRelaunch, onClose }: DevPanelProps): ReactNode {
  // The fakes are mutable objects, which the React Compiler would take for unchanged.
  'use no memo';
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const { billing, browserFakes } = environment;
  const { mode, isOwned } = billing.getState();
  return (
    <ScrollView
      aria-label="Dev panel"
      role="complementary"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <PanelSection title="App">
        {onClose && <PanelButton label="Close panel" onPress={onClose} />}
        <PanelButton label="Relaunch" onPress={onRelaunch} />
      </PanelSection>
      <PanelSection title="Scenario (replaces all data)">
        {(Object.keys(SCENARIOS) as ScenarioName[]).map((name) => (
          <PanelButton
            key={name}
            label={name}
            onPress={() => applyScenario(environment, name).then(onRelaunch)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Store">
        <PanelButton
          label="Owns Pro"
          isOn={isOwned}
          onPress={() => billing.setState({ isOwned: !isOwned })}
        />
        {FAKE_BILLING_MODES.map((option) => (
          <PanelButton
            key={option}
            label={option}
            isOn={option === mode}
            onPress={() => billing.setState({ mode: option })}
          />
        ))}
      </PanelSection>
      {browserFakes && renderBrowserSections(browserFakes)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#1D2129' },
  content: { gap: 18, padding: 16, paddingTop: 56 },
});
