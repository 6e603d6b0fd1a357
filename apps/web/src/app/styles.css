@import 'tailwindcss' source('..');
@import '../../../mobile/assets/fonts/fonts.css';

/* Tailwind's names for the variables that the root layout sets from packages/tokens. */
@theme inline {
  --color-*: initial;
  --color-background: var(--rafta-color-background);
  --color-card: var(--rafta-color-card);
  --color-muted: var(--rafta-color-muted);
  --color-border: var(--rafta-color-border);
  --color-outline: var(--rafta-color-outline);
  --color-text: var(--rafta-color-text);
  --color-text-muted: var(--rafta-color-text-muted);
  --color-scrim: var(--rafta-color-scrim);

  --color-accent: var(--rafta-accent-solid);
  --color-on-accent: var(--rafta-accent-on-solid);
  --color-accent-text: var(--rafta-accent-text);
  --color-accent-tint: var(--rafta-accent-tint);
  --color-accent-line: var(--rafta-accent-line);

  --color-danger: var(--rafta-danger-solid);
  --color-on-danger: var(--rafta-danger-on-solid);
  --color-danger-text: var(--rafta-danger-text);
  --color-danger-tint: var(--rafta-danger-tint);
  --color-danger-line: var(--rafta-danger-line);

  --color-success: var(--rafta-success-solid);
  --color-on-success: var(--rafta-success-on-solid);
  --color-success-text: var(--rafta-success-text);
  --color-success-tint: var(--rafta-success-tint);
  --color-success-line: var(--rafta-success-line);

  --color-warning: var(--rafta-warning-solid);
  --color-on-warning: var(--rafta-warning-on-solid);
  --color-warning-text: var(--rafta-warning-text);
  --color-warning-tint: var(--rafta-warning-tint);
  --color-warning-line: var(--rafta-warning-line);

  --radius-*: initial;
  --radius-xs: var(--rafta-radius-xs);
  --radius-sm: var(--rafta-radius-sm);
  --radius-md: var(--rafta-radius-md);
  --radius-lg: var(--rafta-radius-lg);
  --radius-sheet: var(--rafta-radius-sheet);

  --spacing: var(--rafta-space-xs);
  --font-sans: var(--rafta-font-text), sans-serif;
  --font-mono: var(--rafta-font-mono), monospace;
}
