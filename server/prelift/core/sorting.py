from functools import lru_cache

from natsort import natsort_keygen, ns

# Orders FL-2 before FL-10, ignoring letter case. Cached, because lists sort the same names.
get_natural_sort_key = lru_cache(maxsize=10_000)(natsort_keygen(alg=ns.IGNORECASE))
