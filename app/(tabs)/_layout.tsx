import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { RoleTabBar } from '@/components/root/RoleTabBar';
import { useUser } from '@/hooks/app/useUser';

export default function TabsLayout(): ReactNode {
  const isTeacher = useUser()?.role === 'teacher';
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <RoleTabBar {...props} />}>
      <Tabs.Protected guard={isTeacher}>
        <Tabs.Screen name="dashboard" />
      </Tabs.Protected>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="reels" />
      <Tabs.Protected guard={!isTeacher}>
        <Tabs.Screen name="progress" />
      </Tabs.Protected>
      <Tabs.Screen name="chats" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
