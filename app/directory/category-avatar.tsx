import { Avatar } from "@/components/ui/avatar";
import { getCategoryDetails } from "@/lib/directory/categories";

export function CategoryAvatar({ category, size }: { category: string; size?: number }) {
  const { icon, tone } = getCategoryDetails(category);
  return <Avatar icon={icon} tone={tone} shape="square" size={size} />;
}
