import {useState} from 'react';

import ReminderStep from './ReminderStep';
import ThemeStep from './ThemeStep';

export default function OnboardingPage() {
  const [step, setStep] = useState('theme');
  if (step === 'theme') {
    return <ThemeStep onContinue={() => setStep('reminder')} />;
  }
  return <ReminderStep onBack={() => setStep('theme')} />;
}
