export { ActionBar } from './ActionBar';
export { Hero, type HeroCount } from './Hero';
export { KeyboardSafeView } from './KeyboardSafeView';
export { Monogram, MonogramCard } from './MonogramCard';
export { Page } from './Page';
export { Section } from './Section';
export { centred, Column, Row } from './Stack';
export { Deferred } from './Deferred';
export { LoadingView } from './LoadingView';
