import { FlatList, Pressable, View } from "react-native";

import { SectionTitle } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Contact } from "@/lib/contacts/contact";

import { ContactAvatar } from "./contact-avatar";

const INITIAL_FAVORITE_COUNT = 6;

interface FavoritesRowProps {
  favorites: Contact[];
  onSelect(contact: Contact): void;
}

export function FavoritesRow({ favorites, onSelect }: FavoritesRowProps) {
  if (favorites.length === 0) return null;
  return (
    <View>
      <SectionTitle title="Favorites" />
      <FlatList
        data={favorites}
        keyExtractor={({ id }) => id}
        initialNumToRender={INITIAL_FAVORITE_COUNT}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1 px-3 pt-1"
        renderItem={({ item: contact }) => (
          <Pressable
            role="button"
            aria-label={`${contact.name}, favorite`}
            onPress={() => onSelect(contact)}
            className="w-20 items-center gap-1.5 active:opacity-60"
          >
            <ContactAvatar contact={contact} size={64} />
            <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.3} className="font-medium">
              {contact.name.split(" ")[0]}
            </Text>
          </Pressable>
        )}
      />
    </View>
  );
}
