import { Column, Hero, Icon, Text } from '../../components';

/** The brand banner that opens a step after the sign-in screen. `children` use the `onHero` colour. */
export function StepHeading({ icon, title, children }) {
  return (
    <Hero>
      <Icon name={icon} size={32} color="onHero" />
      <Column gap={4}>
        <Text variant="title" color="onHero" role="heading">
          {title}
        </Text>
        {children}
      </Column>
    </Hero>
  );
}
