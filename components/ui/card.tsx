import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { cn } from "@/lib/styles/cn";

import { Text } from "./text";

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className }: CardProps) {
  return (
    <View className={cn("mx-4 overflow-hidden rounded-2xl border border-border bg-surface", className)}>
      {children}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="caption"
      color="muted"
      className="px-5 pb-2 pt-5 font-bold uppercase tracking-wide"
    >
      {title}
    </Text>
  );
}

interface CardSectionProps {
  title?: string;
  footer?: string;
  /** Rows, which get dividers between them. */
  children: ReactNode;
}

export function CardSection({ title, footer, children }: CardSectionProps) {
  return (
    <View className={cn(!title && "pt-3")}>
      {title && <SectionTitle title={title} />}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View className="h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <Text variant="detail" color="muted" className="px-5 pt-2">
          {footer}
        </Text>
      )}
    </View>
  );
}
