import { useTheme } from '../context/ThemeContext';
import Card from './Card';
import Gradient from './Gradient';

/** A card whose content uses the `onGradient` tokens. */
export default function GradientCard({
  gradient,
  style,
  children,
  ...cardProps
}) {
  const { tw } = useTheme();

  return (
    <Card
      style={[tw`overflow-hidden border-0 bg-brand p-4.5`, style]}
      {...cardProps}
    >
      <Gradient name={gradient} />
      {children}
    </Card>
  );
}
