from natsort import natsort_keygen, ns

# Orders FL-2 before FL-10, ignoring letter case.
get_natural_sort_key = natsort_keygen(alg=ns.IGNORECASE)
