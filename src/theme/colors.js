/** Adds the tones that are not about an alert. A tone `x` always has an `xSurface`. */
function addMessageTones(colors) {
  return {
    ...colors,
    danger: colors.critical,
    dangerSurface: colors.criticalSurface,
    warning: colors.medium,
    warningSurface: colors.mediumSurface,
    info: colors.acknowledged,
    infoSurface: colors.acknowledgedSurface,
    success: colors.resolved,
    successSurface: colors.resolvedSurface,
    neutral: colors.low,
    neutralSurface: colors.lowSurface,
  };
}

const fillColors = {
  primary: '#2563eb',
  dangerFill: '#dc2626',
  successFill: '#047857',
  onPrimary: '#ffffff',
};

export const darkColors = addMessageTones({
  ...fillColors,
  background: '#0f172a',
  surface: '#1e293b',
  surfaceMuted: '#2a374b',
  surfaceSelected: '#0f172a',
  border: '#334155',
  scrim: 'rgba(2, 6, 23, 0.72)',
  toast: '#020617',
  toastBorder: '#64748b',
  text: '#f8fafc',
  textSecondary: '#cbd5e1',
  textMuted: '#9aa8bc',
  link: '#7db3fb',
  critical: '#fb8585',
  criticalSurface: '#4a1d26',
  high: '#fb923c',
  highSurface: '#472a1a',
  medium: '#facc15',
  mediumSurface: '#403615',
  low: '#a5b4c8',
  lowSurface: '#2f3c50',
  acknowledged: '#93c5fd',
  acknowledgedSurface: '#1e3a6e',
  resolved: '#34d399',
  resolvedSurface: '#064e3b',
});

export const lightColors = addMessageTones({
  ...fillColors,
  background: '#f1f5f9',
  surface: '#ffffff',
  surfaceMuted: '#e4ebf3',
  surfaceSelected: '#ffffff',
  border: '#dbe3ec',
  scrim: 'rgba(15, 23, 42, 0.55)',
  toast: '#0f172a',
  toastBorder: '#0f172a',
  text: '#0f172a',
  textSecondary: '#334155',
  textMuted: '#566579',
  link: '#1d4ed8',
  critical: '#b91c1c',
  criticalSurface: '#fee2e2',
  high: '#b23c0a',
  highSurface: '#ffedd5',
  medium: '#854d0e',
  mediumSurface: '#fef3c7',
  low: '#475569',
  lowSurface: '#e2e8f0',
  acknowledged: '#1d4ed8',
  acknowledgedSurface: '#dbeafe',
  resolved: '#047857',
  resolvedSurface: '#d1fae5',
});

export const incomingCallColors = {
  critical: { gradientTop: '#7f1d1d', icon: '#dc2626' },
  high: { gradientTop: '#7c2d12', icon: '#c2410c' },
  medium: { gradientTop: '#713f12', icon: '#a16207' },
  low: { gradientTop: '#1e3a8a', icon: '#2563eb' },
  gradientBottom: '#0f172a',
  translucentSurface: 'rgba(255, 255, 255, 0.13)',
  halo: 'rgba(255, 255, 255, 0.08)',
};
