export { Circle, G, Line, Path, Polyline, Svg, Text } from 'react-native-svg';
