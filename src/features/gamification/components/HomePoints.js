import { useNavigation } from '@react-navigation/native';

import { PointsCard } from './PointsCard';

export function HomePoints({ home }) {
  const navigation = useNavigation();
  if (!home?.points) return null;
  return <PointsCard score={home.points} onPress={() => navigation.navigate('Leaderboard')} />;
}
